import type { ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { textSize } from '../theme/text-scale';
import { fontFamilies } from '../theme/tokens';
import { isTextLarge } from '../theme/typography';
import { usePalette } from '../theme/use-palette';
import type { Choice } from './FilterPills';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  icon?: Glyph;
  /** A choice whose value is `undefined` means "no filter"; any other tints the picker. */
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Two pickers share a row, and larger text would leave each a few letters. */
const MOST_SCALE = 1.2;
const labelSize = textSize(13, undefined, MOST_SCALE);

/** Fills the width of a row, sharing it equally with its neighbours. */
export function Picker<Value>({
  label,
  icon,
  choices,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { colors, tones, lift } = usePalette();
  const items = choices.map((choice) => ({ ...choice, key: String(choice.value) }));
  const chosen = items.find((item) => item.value === value);
  const isSet = value !== undefined;
  const tone = isSet ? 'brand' : 'secondary';
  const shownIcon = isTextLarge ? undefined : icon;
  return (
    <Dropdown
      data={items}
      value={String(value)}
      labelField="label"
      valueField="key"
      placeholder={label}
      onChange={(item: Choice<Value>) => onChange(item.value)}
      autoScroll={false}
      maxHeight={360}
      activeColor={colors.muted}
      fontFamily={fontFamilies.semibold}
      style={{
        flex: 1,
        borderRadius: 12,
        borderWidth: 1,
        paddingHorizontal: 12,
        borderColor: isSet ? tones.brand.wash : colors.line,
        backgroundColor: isSet ? tones.brand.wash : colors.card,
      }}
      containerStyle={{
        // The library adds Android's status bar, which an edge-to-edge window has counted already.
        marginTop: 4 - (StatusBar.currentHeight ?? 0),
        overflow: 'hidden',
        borderRadius: 12,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.card,
        boxShadow: lift,
        // The library's own shadow would take the place of ours.
        shadowColor: undefined,
        shadowOffset: undefined,
        shadowOpacity: undefined,
        shadowRadius: undefined,
        elevation: 0,
      }}
      placeholderStyle={{ ...labelSize, color: colors.secondary }}
      selectedTextStyle={{ ...labelSize, color: isSet ? tones.brand.ink : colors.ink }}
      // The library gives its own touchables no role, so the text inside them carries it.
      selectedTextProps={{
        role: 'button',
        'aria-label': `${label}: ${chosen?.label ?? 'none chosen'}`,
        numberOfLines: 1,
        maxFontSizeMultiplier: MOST_SCALE,
      }}
      flatListProps={{ role: 'menu', accessibilityLabel: label }}
      renderLeftIcon={() => (
        <View className={`h-11 justify-center ${shownIcon ? 'pr-2' : ''}`}>
          {shownIcon && <Icon name={shownIcon} size={16} tone={tone} />}
        </View>
      )}
      renderRightIcon={(open) => (
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} tone={tone} />
      )}
      renderItem={(item: Choice<Value>, selected) => (
        <View accessible role="menuitem" className="min-h-11 flex-row items-center gap-2 px-3 py-2">
          <Text
            variant="smallLabel"
            tone={selected ? 'brand' : 'ink'}
            numberOfLines={2}
            className="flex-1"
          >
            {item.label}
          </Text>
          {selected && <Icon name="checkmark" size={16} tone="brand" />}
        </View>
      )}
    />
  );
}
