import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {spacing, useTheme} from '../theme';
import {AppText} from './AppText';

/** The logo beside the app's name. */
export function Wordmark() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View style={styles.row}>
      <Svg width={44} height={44} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={12} fill={colors.primary} />
        <Path
          d="M11 37h20a5 5 0 0 0 0-10H17a5 5 0 0 1 0-10h8"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={4.5}
          strokeLinecap="round"
        />
        <Circle cx={35} cy={14} r={4} fill={colors.logoSun} />
      </Svg>
      <AppText variant="heading">{t('common.appName')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
});
