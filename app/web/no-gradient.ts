/** gifted-charts will not load without a gradient package, though no chart here draws one. */
export const LinearGradient = () => null;
