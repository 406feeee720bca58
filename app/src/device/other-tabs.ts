/** Reports each time that another browser tab writes a stored key. A phone runs one copy of the app. */
export const onStoredElsewhere: (key: string, listener: (isRemoved: boolean) => void) => void = () =>
  undefined;
