// An icon. It is decoration: the control around it carries the accessible name.

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

export default function Glyph({ name, size = 24, tone = 'onSurfaceVariant', color }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialCommunityIcons
        name={name}
        size={size}
        color={color ?? colors[tone]}
        style={{ lineHeight: size }}
      />
    </View>
  );
}
