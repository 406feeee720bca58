import { reloadAppAsync } from 'expo';
import { create } from 'zustand';
import { isReplacedOnServer } from '../device/deployment';

/** The server no longer serves this version of the app. */
export const useMustUpdate = create<boolean>(() => false);

let isReplaced = false;

/** Says whether the server has a newer browser app than this one. */
export async function checkDeployment(): Promise<boolean> {
  isReplaced ||= await isReplacedOnServer();
  return isReplaced;
}

/** Call it where nothing is half typed. What is stored, such as the basket, outlives the reload. */
export function reloadIfReplaced(): void {
  if (isReplaced) void reloadAppAsync();
}

export async function demandUpdate(): Promise<void> {
  if (await checkDeployment()) reloadIfReplaced();
  else useMustUpdate.setState(true, true);
}
