import type { Route } from '@spanwise/core';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../../shared/constants/theme';
import { RouteCard } from './RouteCard';

interface RouteCardsProps {
  routes: readonly Route[];
  selectedIndex: number;
  onSelect: (routeIndex: number) => void;
}

export function RouteCards({ routes, selectedIndex, onSelect }: RouteCardsProps) {
  const scrollRef = useRef<ScrollView>(null);
  const cardOffsetsRef = useRef<number[]>([]);

  // A route can also be selected on the map, while its card is out of view.
  useEffect(() => {
    const cardOffset = cardOffsetsRef.current[selectedIndex] ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(0, cardOffset - 2 * spacing.xxl) });
  }, [selectedIndex]);

  return (
    <ScrollView
      ref={scrollRef}
      role="radiogroup"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.fullWidth}
      contentContainerStyle={styles.cards}
    >
      {routes.map((route, routeIndex) => (
        <View
          key={route.id}
          style={styles.card}
          onLayout={({ nativeEvent }) => {
            cardOffsetsRef.current[routeIndex] = nativeEvent.layout.x;
          }}
        >
          <RouteCard
            routes={routes}
            routeIndex={routeIndex}
            selectedIndex={selectedIndex}
            onPress={() => onSelect(routeIndex)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.md },
  cards: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md },
  card: { flexGrow: 1 },
});
