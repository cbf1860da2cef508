import {AppText, Column, IconSquare, type IconName} from '../../../components';
import {useLayout} from '../../../hooks/useLayout';

interface StepIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

export function StepIntro({icon, title, message}: StepIntroProps) {
  const {isShort} = useLayout();
  return (
    <Column gap={16}>
      {!isShort && <IconSquare icon={icon} size={56} />}
      <Column gap={4}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </Column>
    </Column>
  );
}
