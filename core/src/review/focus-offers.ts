import { addDays, datesEnding, dayNumber, type DayKinds } from '../calendar';
import { RATING_THEMES, suggestionsAbout, suitsDay } from '../insights';
import { counted, RATING_NAMES, type TagKind, type TagTheme } from '../journal';
import { bandOf, round } from '../scoring';
import { themeOf } from '../tags';
import type { NotableDay, WeekReview } from './week';

export interface FocusOffer {
  text: string;
  /** What in the week prompts it. */
  reason: string;
}

const OFFERS = 3;

const AFTER_A_VERY_HARD_WEEK: FocusOffer = {
  text: 'Tell one person how things really are',
  reason: 'A week like that is too much to carry alone.',
};
const AFTER_A_FINE_WEEK: FocusOffer = {
  text: 'Keep doing what worked',
  reason: 'No rating fell short of fine.',
};

/** Up to three things to keep in mind next week, each prompted by the week under review. */
export function focusOffers(kinds: DayKinds, review: WeekReview): FocusOffer[] {
  const { monday, sunday, meanStrain, weakest, extremes } = review;
  const band = bandOf(round(meanStrain ?? 0));
  const nextWeek = datesEnding(addDays(sunday, 7), 7);
  // The two best fits take turns, so that a long struggle does not get the same advice every week.
  const actionAbout = (theme: TagTheme | undefined, taken?: string) => {
    const fitting = suggestionsAbout(theme, band)
      .filter(
        (suggestion) =>
          suggestion.action !== taken && nextWeek.some((date) => suitsDay(suggestion, kinds, date)),
      )
      .slice(0, 2);
    return fitting[Math.floor(dayNumber(monday) / 7) % fitting.length]?.action;
  };

  const drainer = tellingTag(review, 'drainer', extremes?.hardest, 'hardest');
  const booster = tellingTag(review, 'booster', extremes?.best, 'best');
  const forDrainer = drainer && {
    text: actionAbout(themeOf(drainer.tag)) ?? `Less “${drainer.tag.name}”, or more rest after it`,
    reason: drainer.reason,
  };
  const forRating = weakest && {
    text: actionAbout(RATING_THEMES[weakest.key], forDrainer?.text) ?? 'Keep some time off free for rest',
    reason: `Your weakest rating was ${RATING_NAMES[weakest.key].toLowerCase()}.`,
  };
  const offers = [
    band === 'high' && AFTER_A_VERY_HARD_WEEK,
    forDrainer,
    forRating ?? AFTER_A_FINE_WEEK,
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
