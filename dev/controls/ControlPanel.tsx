import { useReducer, useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import type { Control, ControlGroup } from './controlGroups';

const styles = StyleSheet.create({
  panel: { backgroundColor: '#2B2440', paddingBottom: initialWindowMetrics?.insets.bottom },
  toggle: { height: 28, alignItems: 'center', justifyContent: 'center' },
  groups: { maxHeight: 320 },
  group: { paddingHorizontal: 12, paddingBottom: 10, gap: 6 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  control: { borderRadius: 8, padding: 9, backgroundColor: '#463C66' },
  activeControl: { backgroundColor: '#C2410C' },
  text: { color: '#FFFFFF', fontSize: 12 },
});

function ControlButton({ control }: { control: Control }): ReactNode {
  // The state is in the fakes, which do not notify React.
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const isOn = control.isOn?.();

  function handlePress(): void {
    control.onPress();
    forceRender();
  }

  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      style={[styles.control, isOn && styles.activeControl]}
      onPress={handlePress}>
      <Text style={styles.text}>{control.label}</Text>
    </Pressable>
  );
}

export function ControlPanel({ groups }: { groups: ControlGroup[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={styles.panel}>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        style={styles.toggle}
        onPress={() => setIsOpen(!isOpen)}>
        <Text style={styles.text}>Fake controls</Text>
      </Pressable>
      {isOpen && (
        <ScrollView style={styles.groups}>
          {groups.map(({ title, controls }) => (
            <View key={title} style={styles.group}>
              <Text style={styles.text}>{title}</Text>
              <View style={styles.controls}>
                {controls.map((control) => (
                  <ControlButton key={control.label} control={control} />
                ))}
              </View>
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}
