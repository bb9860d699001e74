// Rows of a settings card: one that switches something, and one that leads somewhere.

import { View } from 'react-native';
import Glyph from './Glyph';
import IconCircle from './IconCircle';
import { layout } from './layout';
import Tap from './Tap';
import Text, { Caption } from './Text';

const Wording = ({ title, detail }) => (
  <View style={layout.fill}>
    <Text variant="titleSmall">{title}</Text>
    {detail ? <Caption>{detail}</Caption> : null}
  </View>
);

export const SwitchRow = ({ title, detail, value, onChange }) => (
  <Tap role="switch" aria-checked={value} onPress={() => onChange(!value)} style={layout.row}>
    <Wording title={title} detail={detail} />
    <Glyph
      name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
      tone={value ? 'primary' : 'outline'}
      size={56}
    />
  </Tap>
);

export const LinkRow = ({ icon, title, detail, onPress }) => (
  <Tap onPress={onPress} style={layout.row}>
    <IconCircle name={icon} />
    <Wording title={title} detail={detail} />
    <Glyph name="chevron-right" />
  </Tap>
);
