export const menuImport = {};
