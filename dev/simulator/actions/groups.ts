export const groupActions = {};
