import type { LockScreenContent, LockScreenFigure } from '@adapters/lockScreen';
import {
  Circle,
  Ellipse,
  HStack,
  Image,
  ProgressView,
  Rectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  activityBackgroundTint,
  background,
  clipShape,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  offset,
  padding,
  progressViewStyle,
  tint,
  type ViewModifier,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

type ActivityColorName =
  | 'surface'
  | 'text'
  | 'textMuted'
  | 'accent'
  | 'accentContainer'
  | 'warning'
  | 'warningContainer'
  | 'track'
  | 'markSky'
  | 'markSun'
  | 'markTower'
  | 'markHill';

export interface DayActivityProps extends LockScreenContent {
  colors: Record<ActivityColorName, string>;
}

/**
 * Babel replaces this function with its source text, which the widget extension evaluates. It can
 * therefore use only its arguments and the @expo/ui names, which are globals there.
 */
export function renderDayActivity(
  props: DayActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const colors = props.colors;
  const isLive = !props.isPaused && !environment.isStale;
  const statusColor = isLive ? colors.accent : colors.warning;
  const statusLabel = props.isPaused ? 'Paused' : isLive ? 'Recording' : 'No GPS';
  const statusSymbol = props.isPaused ? 'pause.fill' : isLive ? 'circle.fill' : 'location.slash';

  const renderText = (text: string, size: number, color: string): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight: 'bold' }),
        monospacedDigit(),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.8),
      ]}
    >
      {text}
    </Text>
  );

  const placeShape = (
    color: string,
    width: number,
    height: number,
    x: number,
    y: number,
  ): ViewModifier[] => [foregroundStyle(color), frame({ width, height }), offset({ x, y })];

  const mark = (
    <ZStack
      modifiers={[
        frame({ width: 24, height: 24 }),
        background(colors.markSky),
        clipShape('roundedRectangle', 5.5),
        accessibilityLabel('Daymark'),
      ]}
    >
      <Circle modifiers={placeShape(colors.markSun, 8, 8, 4.5, 5.5)} />
      <Circle modifiers={placeShape(colors.markTower, 4, 2.5, -4, -7)} />
      <Rectangle modifiers={placeShape(colors.markTower, 4.5, 4, -4, -3)} />
      <Rectangle modifiers={placeShape(colors.track, 5.5, 4, -4, 1)} />
      <Rectangle modifiers={placeShape(colors.markTower, 6.5, 5, -4, 5.5)} />
      <Ellipse modifiers={placeShape(colors.markHill, 36, 12, 0, 12.5)} />
    </ZStack>
  );

  const header = (
    <HStack spacing={8}>
      {mark}
      {renderText(props.title, 15, colors.text)}
      <Spacer />
      <HStack
        spacing={4}
        modifiers={[
          padding({ horizontal: 10, vertical: 4 }),
          background(isLive ? colors.accentContainer : colors.warningContainer),
          clipShape('capsule'),
        ]}
      >
        <Image systemName={statusSymbol} size={9} color={statusColor} />
        {renderText(statusLabel, 12, statusColor)}
      </HStack>
    </HStack>
  );

  const renderFigure = (figure: LockScreenFigure, label: string): ReactElement => (
    <VStack alignment="leading" spacing={0}>
      <HStack alignment="firstTextBaseline" spacing={2}>
        {renderText(figure.value, 28, colors.text)}
        {figure.unit ? renderText(figure.unit, 14, colors.textMuted) : null}
      </HStack>
      {renderText(label, 12, colors.textMuted)}
    </VStack>
  );

  const summary = (
    <VStack spacing={10}>
      {header}
      <HStack spacing={8}>
        {renderFigure(props.distance, 'DISTANCE')}
        <Spacer />
        {renderFigure(props.movingTime, 'MOVING')}
        <Spacer />
        {renderFigure(props.climb, 'CLIMB')}
      </HStack>
      {props.routeProgress ? (
        <HStack spacing={10}>
          <ProgressView
            value={props.routeProgress.fraction}
            modifiers={[progressViewStyle('linear'), tint(colors.track)]}
          />
          {renderText(props.routeProgress.label, 12, colors.textMuted)}
        </HStack>
      ) : null}
    </VStack>
  );

  const compactDistance = (
    <HStack spacing={3}>
      {isLive ? null : <Image systemName={statusSymbol} size={11} color={statusColor} />}
      {renderText(
        props.distance.value + ' ' + props.distance.unit,
        14,
        isLive ? colors.text : statusColor,
      )}
    </HStack>
  );

  return {
    banner: (
      <VStack modifiers={[padding({ all: 14 }), activityBackgroundTint(colors.surface)]}>
        {summary}
      </VStack>
    ),
    bannerSmall: (
      <HStack spacing={8} modifiers={[padding({ all: 8 }), activityBackgroundTint(colors.surface)]}>
        {mark}
        {compactDistance}
      </HStack>
    ),
    compactLeading: mark,
    compactTrailing: compactDistance,
    minimal: mark,
    // The bottom region is the only one that spans the island's width.
    expandedBottom: <VStack modifiers={[padding({ horizontal: 8 })]}>{summary}</VStack>,
  };
}
