import { addDays, datesEnding, dayNumber, kindOf } from '../calendar';
import {
  notBeingTested,
  suggestionsAbout,
  suggestionsForRating,
  suitsDay,
  type Suggestion,
} from '../insights';
import { counted, RATING_NAMES, type Journal, type RatingKey, type Tag, type TagKind } from '../journal';
import { bandOf, round } from '../scoring';
import { themeOf } from '../tags';
import { isWeekOfLeave, wereNightsHardest, type NotableDay, type WeekReview } from './week';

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
const BEFORE_LEAVE: FocusOffer = {
  text: 'Leave work alone while you are away',
  reason: 'You have leave this week.',
};
const AFTER_LEAVE: FocusOffer = {
  text: 'Keep your first days back light',
  reason: 'You are coming back from leave.',
};

/** Up to three things to keep in mind next week, each prompted by the week under review. */
export function focusOffers(journal: Journal, review: WeekReview): FocusOffer[] {
  const { monday, sunday, meanStrain, weakest, extremes, leave } = review;
  const band = bandOf(round(meanStrain ?? 0));
  const nextMonday = addDays(sunday, 1);
  const nextWeek = datesEnding(addDays(sunday, 7), 7);
  const taken = new Set<Suggestion>();
  // The two best fits take turns, so that a long struggle does not get the same advice every week.
  const offerFrom = (suggestions: Suggestion[], reason: string) => {
    const fitting = notBeingTested(suggestions, journal, nextMonday)
      .filter((each) => !taken.has(each) && nextWeek.some((date) => suitsDay(each, journal, date)))
      .slice(0, 2);
    const chosen = fitting[Math.floor(dayNumber(monday) / 7) % fitting.length];
    if (chosen) taken.add(chosen);
    return chosen && { text: chosen.action, reason };
  };
  const forDrainer = ({ tag, reason }: { tag: Tag; reason: string }) => {
    const themed = suggestionsAbout(themeOf(tag), band);
    return themed.length > 0
      ? offerFrom(themed, reason)
      : { text: `Less “${tag.name}”, or more rest after it`, reason };
  };
  const forRating = (key: RatingKey) => {
    const reason = `Your weakest rating was ${RATING_NAMES[key].toLowerCase()}.`;
    return (
      offerFrom(suggestionsForRating(key, band), reason) ?? {
        text: 'Keep some time off free for rest',
        reason,
      }
    );
  };

  const drainer = mostLoggedTag(review, 'drainer', extremes?.hardest, 'hardest');
  const booster = mostLoggedTag(review, 'booster', extremes?.best, 'best');
  const moreNights = wereNightsHardest(review) && nextWeek.some((date) => kindOf(journal, date) === 'night');
  const offers = [
    band === 'high' && AFTER_A_VERY_HARD_WEEK,
    isWeekOfLeave(journal, nextMonday) ? BEFORE_LEAVE : leave === 'during' && AFTER_LEAVE,
    drainer && forDrainer(drainer),
    moreNights && offerFrom(suggestionsAbout('nights', band), 'Nights were hardest, and more are coming.'),
    weakest ? forRating(weakest.key) : leave !== 'during' && AFTER_A_FINE_WEEK,
    booster && { text: `Make room for “${booster.tag.name}” again`, reason: booster.reason },
  ];
  return offers.flatMap((offer) => offer || []).slice(0, OFFERS);
}

/** The most logged tag of a kind on the notable day, or failing that in the week. */
function mostLoggedTag({ logged }: WeekReview, kind: TagKind, day: NotableDay | undefined, dayName: string) {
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
