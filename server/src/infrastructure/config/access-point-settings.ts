export const accessPointSettings = {};
