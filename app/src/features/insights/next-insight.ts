// A module of its own to import lazily, so that only the rules and their statistics are split off with it.
export { nextInsight } from '@burnout/core/insights';
