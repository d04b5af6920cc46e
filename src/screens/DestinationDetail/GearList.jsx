import Cylinder from 'lucide-react-native/icons/cylinder';
import Eye from 'lucide-react-native/icons/eye';
import Flame from 'lucide-react-native/icons/flame';
import Glasses from 'lucide-react-native/icons/glasses';
import Layers from 'lucide-react-native/icons/layers';
import Shirt from 'lucide-react-native/icons/shirt';
import Umbrella from 'lucide-react-native/icons/umbrella';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Section} from '../../components/Section';
import {spacing} from '../../theme';

const ICON_BY_ACCESSORY = {
  darkVisor: Glasses,
  clearVisor: Eye,
  rainSuit: Umbrella,
  neckWarmer: Cylinder,
  heatedGrips: Flame,
};

export function GearList({gear}) {
  const {t} = useTranslation();
  return (
    <Section title={t('gear.title')}>
      <View style={styles.grid}>
        <GearItem icon={Shirt} label={t(`gear.jackets.${gear.jacket}`)} />
        <GearItem icon={Layers} label={t(`gear.layers.${gear.layers}`)} />
        {gear.accessories.map(accessory => (
          <GearItem
            key={accessory}
            icon={ICON_BY_ACCESSORY[accessory]}
            label={t(`gear.accessories.${accessory}`)}
          />
        ))}
      </View>
    </Section>
  );
}

function GearItem({icon, label}) {
  return (
    <Card style={styles.item}>
      <Icon glyph={icon} size={26} />
      <AppText testID="gear-item" variant="captionStrong" style={styles.label}>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  item: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: '26%',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  label: {textAlign: 'center'},
});
