export { getCuttingList } from '../cutting/lists.ts';
