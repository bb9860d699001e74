// A labelled group of chips. `value` is one option's value, or a list when several can be on.

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radius, spacing } from '../theme';
import Glyph from './Glyph';
import { layout } from './layout';
import Tap from './Tap';
import Text from './Text';

export function Chip({
  chosen,
  icon,
  role = 'radio',
  variant = 'labelLarge',
  figures,
  style,
  children,
  ...props
}) {
  const { colors } = useTheme();
  const tone = chosen ? 'onSign' : 'onSurface';
  const fill = {
    backgroundColor: chosen ? colors.action : colors.surface,
    borderColor: chosen ? colors.primary : colors.outline,
  };
  const state = role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen };
  return (
    <Tap role={role} style={[styles.chip, fill, style]} {...state} {...props}>
      {icon && <Glyph name={icon} size={20} tone={tone} />}
      <Text
        variant={variant}
        tone={tone}
        figures={figures}
        style={[layout.shrink, layout.centredText]}
      >
        {children}
      </Text>
    </Tap>
  );
}

// Fills two rows evenly, so that the last chip is not left on a row of its own.
const evenRows = (count) =>
  count > 3 && { minWidth: `${Math.floor(100 / (Math.ceil(count / 2) + 1))}%` };

// Each option is { value, label, icon }.
export default function Choices({ label, options, value, onChange, chipStyle }) {
  const several = Array.isArray(value);
  const toggled = (option) =>
    value.includes(option) ? value.filter((other) => other !== option) : [...value, option];

  return (
    <View role={several ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      <Text variant="labelMedium" tone="onSurfaceVariant">
        {label}
      </Text>
      <View style={layout.wrap}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role={several ? 'checkbox' : 'radio'}
            icon={option.icon}
            style={[evenRows(options.length), chipStyle]}
            chosen={several ? value.includes(option.value) : value === option.value}
            onPress={() => onChange(several ? toggled(option.value) : option.value)}
          >
            {option.label}
          </Chip>
        ))}
      </View>
    </View>
  );
}

// Options for one of the lists in core/vocabulary, whose words are under `common.<list>`.
export const optionsFor = (t, list, values, icons = {}) =>
  values.map((value) => ({ value, label: t(`common.${list}.${value}`), icon: icons[value] }));

const styles = StyleSheet.create({
  group: { gap: 6 },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
