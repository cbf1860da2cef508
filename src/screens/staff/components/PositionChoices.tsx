import {useTranslation} from 'react-i18next';

import {Column, FieldError, Icon, ListRow, RowGroup} from '../../../components';
import {selectPositions} from '../../../features/staff/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {listPositionPermissions} from '../../../models/permissions';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {describePosition} from '../describePosition';
import {useCanGrant} from '../useCanGrant';

interface PositionChoicesProps {
  value: string;
  error?: string;
  onChange(positionId: string): void;
}

/** Offers the positions that the acting employee may give. */
export function PositionChoices({value, error, onChange}: PositionChoicesProps) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const canGrant = useCanGrant();
  const positions = useAppSelector(selectPositions).filter(position =>
    canGrant(listPositionPermissions(position)),
  );
  return (
    <Column gap={6}>
      <RowGroup label={t('staff.position.label')}>
        {positions.map(position => (
          <ListRow
            key={position.id}
            role="radio"
            aria-label={position.name}
            aria-checked={position.id === value}
            title={position.name}
            subtitle={describePosition(t, position)}
            leading={
              position.id === value ? (
                <Icon name="radiobox-marked" size={24} color="primaryText" />
              ) : (
                <Icon name="radiobox-blank" size={24} color="textSecondary" />
              )
            }
            hasChevron={false}
            onPress={() => onChange(position.id)}
          />
        ))}
        <ListRow
          leading={<Icon name="plus" size={24} color="primaryText" />}
          title={t('staff.position.add')}
          onPress={() => navigate('PositionEdit')}
        />
      </RowGroup>
      {error ? <FieldError message={error} /> : null}
    </Column>
  );
}
