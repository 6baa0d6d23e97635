import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import AppIntroSlider from 'react-native-app-intro-slider';
import { useTheme } from 'react-native-paper';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { contentStyles } from '../Layout/contentStyles.js';
import { WelcomeSlide } from './WelcomeSlide.jsx';

const SLIDES = [
  { key: 'degree', mood: 'glad' },
  { key: 'tuition', mood: 'wink' },
  { key: 'guidance', mood: 'calm' },
];

export function WelcomeSlides() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sliderRef = useRef(null);
  const [activeIndex, setActiveIndex] = useState(0);
  const handleScroll = ({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
    setActiveIndex(Math.round(contentOffset.x / layoutMeasurement.width));

  const renderDots = () => (
    <View style={[contentStyles.column, styles.dots]}>
      {SLIDES.map((slide, index) => (
        <Pressable
          key={slide.key}
          role="button"
          aria-label={t('screens.welcome.slideNumber', { number: index + 1, total: SLIDES.length })}
          onPress={() => sliderRef.current.goToSlide(index, true)}
          style={styles.dotTarget}
        >
          <View
            style={[
              styles.dot,
              index === activeIndex ? styles.activeDot : styles.inactiveDot,
              { backgroundColor: index === activeIndex ? colors.gold : colors.onGradient },
            ]}
          />
        </Pressable>
      ))}
    </View>
  );

  return (
    <AppIntroSlider
      ref={sliderRef}
      data={SLIDES}
      renderItem={({ item, dimensions }) => (
        <View style={{ height: dimensions.height }}>
          <WelcomeSlide slide={item} height={dimensions.height} />
        </View>
      )}
      renderPagination={renderDots}
      onScroll={handleScroll}
    />
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', paddingHorizontal: SPACING.lg },
  dotTarget: { justifyContent: 'center', height: MIN_TARGET_SIZE, paddingHorizontal: SPACING.sm },
  dot: { height: 8, borderRadius: RADIUS.round },
  activeDot: { width: 24 },
  inactiveDot: { width: 8, opacity: 0.45 },
});
