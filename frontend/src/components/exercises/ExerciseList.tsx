import {
  type ReactElement,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import {
  FlatList,
  Keyboard,
  type ListRenderItem,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from "react-native";
import useLatestCallback from "use-latest-callback";
import { useVisibleHeight } from "@/hooks/useVisibleHeight";
import { LayoutBoundary } from "@/platform/LayoutBoundary";
import { type Listing, ListingContext, ListPlace } from "./ListPlace";
import { isHeading } from "./pickerRows";

/** The least that the header, the search field and the filters take from the window. */
const LEAST_CHROME = 200;
const SHORTEST_CARD = 88;
const FEWEST_ROWS = 3;
/** Screenfuls kept drawn around the one in view. */
const WINDOW = 11;

const renderPlace: ListRenderItem<number> = ({ item }) => (
  <ListPlace place={item} />
);

function usePlaces(count: number): number[] {
  return useMemo(
    () => Array.from({ length: count }, (_, place) => place),
    [count],
  );
}

type Props = Listing & { whenEmpty: ReactElement | null };

export function ExerciseList({ whenEmpty, ...listing }: Props): ReactElement {
  const { rows } = listing;
  const list = useRef<FlatList<number>>(null);
  const offset = useRef(0);
  const [scrolledRows, setScrolledRows] = useState<Props["rows"]>();
  const room = useVisibleHeight() - LEAST_CHROME;
  const screenful = Math.max(FEWEST_ROWS, Math.ceil(room / SHORTEST_CARD));
  // Each key redraws every row, so the list holds one screenful until it is scrolled.
  const places = usePlaces(rows === scrolledRows ? rows.length : screenful);
  const headings = rows.flatMap((row, place) => (isHeading(row) ? place : []));
  // These two redraw the whole list, so they follow the cards by a frame.
  const stickyPlaces = useDeferredValue(
    headings.length > 0 ? headings : undefined,
  );
  const cardCount = useDeferredValue(rows.length - headings.length);

  useEffect(() => {
    if (offset.current > 0)
      list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [rows]);

  const onScroll = useLatestCallback(
    ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
      offset.current = nativeEvent.contentOffset.y;
      if (offset.current > 0) setScrolledRows(rows);
    },
  );

  // Every prop stays the same from one key to the next, or the whole list would redraw.
  return (
    <ListingContext value={listing}>
      <LayoutBoundary>
        <FlatList
          ref={list}
          data={places}
          renderItem={renderPlace}
          keyExtractor={String}
          stickyHeaderIndices={stickyPlaces}
          initialNumToRender={screenful}
          windowSize={WINDOW}
          // Room for the rows not yet drawn, or a fling would stop at the last one that is.
          contentContainerStyle={{ minHeight: cardCount * SHORTEST_CARD }}
          // Android's clipping of rows does not mix with sticky headings.
          removeClippedSubviews={false}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          onScroll={onScroll}
          ListFooterComponent={whenEmpty}
        />
      </LayoutBoundary>
    </ListingContext>
  );
}
