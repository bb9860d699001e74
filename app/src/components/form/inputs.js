// Inputs bound to the surrounding form by name.

import { Children } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import Choices from '../Choices';
import { layout } from '../layout';
import { SwitchRow } from '../SettingRows';
import { useLargeText } from '../useTextScale';
import Field from './Field';

export function TextEntry({ name, ...props }) {
  const { field, fieldState } = useController({ name });
  return (
    <Field
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export const NumberEntry = (props) => (
  <TextEntry inputMode="numeric" selectTextOnFocus {...props} />
);

// The number pad has no colon, so 0830 is read as 08:30.
export const ClockEntry = (props) => <NumberEntry placeholder="--:--" {...props} />;

export function ChoiceEntry({ name, ...props }) {
  const { field } = useController({ name });
  return <Choices value={field.value} onChange={field.onChange} {...props} />;
}

export function SwitchEntry({ name, ...props }) {
  const { field } = useController({ name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...props} />;
}

// Side by side, unless large text needs the whole width for each.
export function Pair({ children }) {
  if (useLargeText()) return children;
  return (
    <View style={layout.columns}>
      {Children.map(children, (child) => child && <View style={layout.fill}>{child}</View>)}
    </View>
  );
}
