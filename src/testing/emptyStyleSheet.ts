// Jest maps global.css to this module.
export {};
