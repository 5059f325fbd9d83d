import { TAG_THEMES, type Tag, type TagTheme } from '@burnout/core/journal';
import { THEME_NAMES, themeOf } from '@burnout/core/tags';
import { Chip } from './Chip';
import { Dialog } from './Dialog';
import { Inline } from './layout';

/** Asks what a tag is about. Skipping is an answer too, so that it is asked once. */
export function TagThemeDialog({ tag, onAnswer }: { tag: Tag; onAnswer: (theme: TagTheme) => void }) {
  const current = themeOf(tag);
  return (
    <Dialog
      title={`What is “${tag.name}” mostly about?`}
      text="This chooses the advice that goes with it."
      cancelLabel={current ? 'Cancel' : 'Skip'}
      onCancel={() => onAnswer(current ?? 'other')}
    >
      <Inline wrap role="radiogroup" aria-label="Theme">
        {TAG_THEMES.map((theme) => (
          <Chip
            key={theme}
            radio
            label={THEME_NAMES[theme]}
            checked={theme === current}
            onPress={() => onAnswer(theme)}
          />
        ))}
      </Inline>
    </Dialog>
  );
}
