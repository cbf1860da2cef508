import {useTranslation} from 'react-i18next';

import {usePermission} from '../hooks/redux';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {AppText} from './AppText';
import {Banner} from './Banner';
import {Button} from './Button';
import {ListRow} from './ListRow';
import {RowGroup} from './RowGroup';
import {Sheet} from './Sheet';

interface ProPromptSheetProps {
  isOpen: boolean;
  /** The free limit that the user has reached. */
  limit: 'export' | 'employees';
  onClose(): void;
  /** Replaces `onClose` on the way to Referral, for a prompt inside a sheet that must close too. */
  onLeave?(): void;
}

/** Offers PRO through referral. Only the owner can open Referral, so others are told to ask. */
export function ProPromptSheet({isOpen, limit, onClose, onLeave = onClose}: ProPromptSheetProps) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const isOwner = usePermission('isOwner');

  function openReferral() {
    onLeave();
    navigate('Referral');
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('records.pro.title')}
      onClose={onClose}
      footer={
        <>
          {isOwner && (
            <Button
              icon="gift-outline"
              label={t('records.pro.openReferral')}
              onPress={openReferral}
            />
          )}
          <Button variant="neutral" label={t('records.pro.dismiss')} onPress={onClose} />
        </>
      }>
      <AppText color="textSecondary">{t(`records.pro.limits.${limit}`)}</AppText>
      {!isOwner && <Banner tone="primary" message={t('records.pro.askOwner')} />}
      <RowGroup>
        <ListRow
          icon="gift-outline"
          tone="success"
          title={t('records.pro.referral')}
          subtitle={t('records.pro.referralHint')}
        />
        <ListRow
          icon="star-four-points-outline"
          title={t('records.pro.benefits')}
          subtitle={t('records.pro.benefitsHint')}
        />
      </RowGroup>
    </Sheet>
  );
}
