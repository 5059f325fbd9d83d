import { dayNumber } from '../calendar';
import { counted, RATING_NAMES, type RatingKey, type TagKind } from '../journal';
import { bandOf, round } from '../scoring';
import type { NotableDay, WeekReview } from './week';

export interface FocusOffer {
  text: string;
  /** What in the week prompts it. */
  reason: string;
}

const OFFERS = 3;

/** Each suits any job and any hours, and asks for little. They take turns, week by week. */
const FOR_RATING: Record<RatingKey, readonly [string, string]> = {
  energy: ['Take one real break every working day', 'Get outside in daylight on most days'],
  mood: ['Talk to someone you like, twice this week', 'Put one thing you enjoy in the diary'],
  sleep: ['Keep the last half hour before bed quiet', 'Go to bed half an hour earlier, three times'],
  day: ['Pick one thing that must get done each day', 'Drop, delay or hand over one task'],
  recovery: ['Keep two stretches of time off free of work', 'Leave work messages until you are next at work'],
};

const AFTER_A_VERY_HARD_WEEK: FocusOffer = {
  text: 'Tell one person how things really are',
  reason: 'A week like that is too much to carry alone.',
};
const AFTER_A_FINE_WEEK: FocusOffer = {
  text: 'Keep doing what worked',
  reason: 'No rating fell short of fine.',
};

/** Up to three things to keep in mind next week, each prompted by the week under review. */
export function focusOffers(review: WeekReview): FocusOffer[] {
  const { monday, meanStrain, weakest, extremes } = review;
  const turn = Math.floor(dayNumber(monday) / 7);
  const drainer = tellingTag(review, 'drainer', extremes?.hardest, 'hardest');
  const booster = tellingTag(review, 'booster', extremes?.best, 'best');
  const offers = [
    bandOf(round(meanStrain ?? 0)) === 'high' && AFTER_A_VERY_HARD_WEEK,
    drainer && { text: `Less “${drainer.tag.name}”, or more rest after it`, reason: drainer.reason },
    weakest
      ? {
          text: FOR_RATING[weakest.key][turn % 2]!,
          reason: `Your weakest rating was ${RATING_NAMES[weakest.key].toLowerCase()}.`,
        }
      : AFTER_A_FINE_WEEK,
    booster && { text: `Make room for “${booster.tag.name}” again`, reason: booster.reason },
  ];
  return offers.flatMap((offer) => offer || []).slice(0, OFFERS);
}

/** The most logged tag of a kind on the notable day, or failing that in the week. */
function tellingTag({ logged }: WeekReview, kind: TagKind, day: NotableDay | undefined, dayName: string) {
  const ofKind = logged.filter(({ tag }) => tag.kind === kind && !tag.archived);
  const onDay = ofKind.find(({ tag }) => day?.tags.includes(tag));
  const found = onDay ?? ofKind[0];
  if (!found) return null;
  const when =
    onDay && found.days === 1
      ? `your ${dayName} day`
      : counted(found.days, 'day') + (onDay ? `, your ${dayName} among them` : '');
  return { tag: found.tag, reason: `You logged “${found.tag.name}” on ${when}.` };
}
