import {AccountDeletionScreen} from '../../screens/account/AccountDeletionScreen';
import {ProBadge} from '../../screens/account/components/ProBadge';
import {DevicesScreen} from '../../screens/account/DevicesScreen';
import {FeedbackScreen} from '../../screens/account/FeedbackScreen';
import {ReferralScreen} from '../../screens/account/ReferralScreen';
import type {AreaRegistration} from '../types';

export type AccountParams = {
  Referral: undefined;
  Feedback: undefined;
  Devices: undefined;
  AccountDeletion: undefined;
};

export const accountArea: AreaRegistration = {
  screens: [
    {name: 'Referral', component: ReferralScreen, permission: 'isOwner'},
    {name: 'Feedback', component: FeedbackScreen},
    {name: 'Devices', component: DevicesScreen, permission: 'isOwner'},
    {name: 'AccountDeletion', component: AccountDeletionScreen, permission: 'isOwner'},
  ],
  drawerEntries: [
    {route: 'Referral', labelKey: 'account.referral.title', icon: 'gift-outline', Badge: ProBadge},
    {route: 'Feedback', labelKey: 'account.feedback.title', icon: 'message-text-outline'},
  ],
};
