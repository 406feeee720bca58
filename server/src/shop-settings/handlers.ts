import type { shopSettingsOperations } from '@butcher/core/contract/shop-settings';
import type { Handlers } from '../platform/http/handlers.ts';
import { answerInvitation, inviteStaff, listInvitations } from './invitations.ts';
import { getShopProfile, saveShopProfile } from './profile.ts';
import { scheduleHandlers } from './schedule.ts';
import { getShopStanding, pauseShop } from './standing.ts';
import { leaveShop, readTeam, removeStaff } from './team.ts';

export const shopSettingsHandlers: Handlers<typeof shopSettingsOperations> = {
  get_shop_standing: getShopStanding,
  pause_shop: pauseShop,
  get_shop_profile: getShopProfile,
  save_shop_profile: saveShopProfile,
  ...scheduleHandlers,
  get_team: ({ shopId }, { db, caller, clock }) =>
    db.asUser(caller).transaction((tx) => readTeam(tx, shopId, clock.now())),
  invite_staff: inviteStaff,
  remove_staff: removeStaff,
  list_invitations: listInvitations,
  answer_invitation: answerInvitation,
  leave_shop: leaveShop,
};
