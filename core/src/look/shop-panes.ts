/** A shop's page in a wide window: when it gets a grid, when it gets side panes, and how wide those are. */
export const SHOP_PANES = { gridFromWidth: 720, fromWidth: 1140, families: 190, basket: 320 } as const;
