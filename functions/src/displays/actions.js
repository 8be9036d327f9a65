// PLACEHOLDER: the owner overwrites this file.
export const displayActions = {};
export const pairingActions = {};
