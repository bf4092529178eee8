import type { Photo } from '@core/photo/photo';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { PhotoPage } from './PhotoPage';

interface PhotoPagerProps {
  photos: readonly Photo[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Swipeable pages, of which only the neighbours of `index` are mounted. */
export function PhotoPager({ photos, index, onIndexChange }: PhotoPagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [initialIndex] = useState(index);
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
  if (zoomedIndex !== null && zoomedIndex !== index) setZoomedIndex(null);
  const listRef = useRef<FlatList<Photo>>(null);
  const scrolledIndex = useRef(index);

  useEffect(() => {
    if (scrolledIndex.current === index) return;
    scrolledIndex.current = index;
    listRef.current?.scrollToIndex({ index, animated: false });
  }, [index]);

  return (
    <View style={styles.fill} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        scrollEnabled={zoomedIndex === null}
        data={photos}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index: itemIndex }) => (
          <PhotoPage
            photo={item}
            width={width}
            height={height}
            isZoomed={itemIndex === zoomedIndex}
            onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? itemIndex : null)}
          />
        )}
        getItemLayout={(_, itemIndex) => ({
          index: itemIndex,
          length: width,
          offset: width * itemIndex,
        })}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          const nearestIndex = Math.round(nativeEvent.contentOffset.x / width);
          if (nearestIndex === scrolledIndex.current || !photos[nearestIndex]) return;
          scrolledIndex.current = nearestIndex;
          onIndexChange(nearestIndex);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
