/// <reference types="vite/client" />

/** Defined in vite.config.mts. */
declare const INSTEP_PORT_OFFSET: number;
