import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { textSize } from '../theme/text-scale';
import { isTextLarge } from '../theme/typography';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { useInk } from './Text';

const TYPING_PAUSE_MS = 250;

interface Props {
  placeholder: string;
  value: string | undefined;
  /** Called when typing pauses, with `undefined` for an empty field. */
  onSearch: (text: string | undefined) => void;
}

export function SearchField({ placeholder, value = '', onSearch }: Props): ReactElement {
  const [draft, setDraft] = useState<string>();
  const [focused, setFocused] = useState(false);
  const text = draft ?? value;
  const search = useEffectEvent(onSearch);
  if (draft === value) setDraft(undefined);

  useEffect(() => {
    if (draft === undefined) return;
    const pause = setTimeout(() => search(draft || undefined), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [draft]);

  return (
    <View
      className={`mx-4 flex-row items-center gap-2 rounded-md border bg-muted pl-3 ${focused ? 'border-brand' : 'border-muted'}`}
    >
      <Icon name="search-outline" size={18} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={isTextLarge ? 'Search' : placeholder}
        placeholderTextColor={useInk('secondary')}
        value={text}
        onChangeText={setDraft}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={64}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 font-regular text-ink web:outline-none"
        style={textSize(15)}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          tone="secondary"
          size={18}
          onPress={() => setDraft('')}
        />
      )}
    </View>
  );
}
