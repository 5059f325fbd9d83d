/** A random UUID. */
export type NewId = () => string;
