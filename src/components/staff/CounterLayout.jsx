import { useEffect, useRef } from "react";
import { ScrollView, View } from "react-native";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { styles } from "../../styles/staff/CounterLayout.styles";
import EmptyState from "../EmptyState";
import WaitingList from "./WaitingList";

/** On a phone the controls are under the list, within thumb reach. On a wide screen they have their own column. */
export default function CounterLayout({ status, currentTokenId, controls, listProps }) {
  const listRef = useRef(null);

  // On a phone the current token is the list's header, which may be scrolled out of view when a token is called.
  useEffect(() => {
    if (currentTokenId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [currentTokenId]);

  if (!useIsWideLayout()) {
    return (
      <>
        <WaitingList {...listProps} ref={listRef} header={status} />
        <View style={[styles.controls, styles.pinnedControls]}>{controls}</View>
      </>
    );
  }
  return (
    <View style={styles.columns}>
      <ScrollView style={styles.column} contentContainerStyle={styles.counterColumn}>
        {status}
        {!currentTokenId && (
          <View style={styles.idleCard}>
            <EmptyState icon="megaphone-outline" title="No current token" message="The token you call appears here." />
          </View>
        )}
        <View style={styles.controls}>{controls}</View>
      </ScrollView>
      <View style={styles.column}>
        <WaitingList {...listProps} />
      </View>
    </View>
  );
}
