import {useState} from 'react';

import {ReadingStep, type ChosenMenu} from './components/ReadingStep';
import {SourceStep} from './components/SourceStep';

export function MenuImportScreen() {
  // The text outlives the preview, so that the owner can come back and correct a line.
  const [text, setText] = useState('');
  const [chosenMenu, setChosenMenu] = useState<ChosenMenu>();

  return chosenMenu ? (
    <ReadingStep menu={chosenMenu} onBack={() => setChosenMenu(undefined)} />
  ) : (
    <SourceStep text={text} onChangeText={setText} onChoose={setChosenMenu} />
  );
}
