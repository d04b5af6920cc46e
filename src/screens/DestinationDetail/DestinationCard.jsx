import {useNavigation} from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {DestinationTitle} from '../../components/DestinationTitle';
import {InverseCard} from '../../components/InverseCard';
import {useLocalization} from '../../components/useLocalization';
import {describeLocation} from '../../i18n/descriptions';
import {spacing} from '../../theme';
import {MapThumbnail} from './MapThumbnail';

export function DestinationCard({destination, day, isStale}) {
  const {t, formatter} = useLocalization();
  const navigation = useNavigation();
  const {name, webcamUrl} = destination;

  return (
    <InverseCard>
      <MapThumbnail destination={destination} day={day} isStale={isStale} />
      <View style={styles.footer}>
        <View style={styles.texts}>
          <DestinationTitle name={name} />
          <AppText color="textSecondary">{describeLocation(destination, {t, formatter})}</AppText>
        </View>
        {webcamUrl ? (
          <Button
            isSmall
            variant="secondary"
            icon={Video}
            label={t('detail.webcam')}
            onPress={() => navigation.navigate('Webcam', {name, url: webcamUrl})}
          />
        ) : null}
      </View>
    </InverseCard>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  texts: {maxWidth: '100%'},
});
