import { createContext, use, type ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text, useInk, type Ink } from './Text';

const kinds = {
  primary: { surface: 'border-brand bg-brand', ink: 'inverse' },
  danger: { surface: 'border-danger bg-danger', ink: 'inverse' },
  outline: { surface: 'border-line bg-card', ink: 'ink' },
  dangerOutline: { surface: 'border-line bg-card', ink: 'red' },
  soft: { surface: 'border-muted bg-muted', ink: 'brand' },
} as const;

const unavailable = { surface: 'border-line bg-muted opacity-70', ink: 'secondary' } as const;

/** While false, the buttons inside look as usual and cannot be pressed. */
export const TakesPresses = createContext(true);

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof kinds;
  icon?: Glyph;
  /** 44 high instead of 52, for rows and cards. */
  compact?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** For a button that shows or hides something. */
  expanded?: boolean;
  /** Read out in place of a label that makes sense only beside its row. */
  spokenLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  compact = false,
  disabled = false,
  busy = false,
  expanded,
  spokenLabel = label,
  className = '',
}: ButtonProps): ReactElement {
  const { surface, ink } = disabled ? unavailable : kinds[kind];
  const color = useInk(ink);
  const takesPresses = use(TakesPresses);
  const size = compact ? 'min-h-11 rounded-md' : 'min-h-[52px] rounded-lg';
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      aria-busy={busy}
      aria-expanded={expanded}
      disabled={disabled || busy || !takesPresses}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 border px-3 py-1.5 active:opacity-70 ${size} ${surface} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={18} tone={ink} />
      )}
      <Text variant={compact ? 'smallLabel' : 'label'} tone={ink} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
  tone?: Ink;
  size?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'ink',
  size = 22,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center rounded-full active:bg-muted"
    >
      <Icon name={icon} size={size} tone={tone} />
    </Pressable>
  );
}
