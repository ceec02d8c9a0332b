import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { SCENARIO_NAMES } from './scenarios/loadScenario';

function MenuSection({ title, options, selected, onSelect }) {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      {options.map((option, index) => (
        <Pressable
          key={index}
          role="button"
          onPress={() => onSelect(option)}
          style={[styles.option, option === selected && styles.selected]}
        >
          <Text style={styles.text}>{option}</Text>
        </Pressable>
      ))}
    </View>
  );
}

function listNotifierSections({ notifier, network }) {
  return [
    {
      title: 'Notification permission',
      options: ['unknown', 'granted', 'denied'],
      selected: notifier.permission,
      onSelect: notifier.setPermission,
    },
    {
      title: 'Connectivity',
      options: ['online', 'offline'],
      selected: network.isConnected ? 'online' : 'offline',
      onSelect: (option) => network.setOnline(option === 'online'),
    },
    ...notifier.presented.map((item) => ({
      title: `Delivered: ${item.title} ${item.body}`,
      options: item.buttons.map(({ label }) => label),
      onSelect: (label) => notifier.tapButton(item, label),
    })),
    ...notifier
      .getPending()
      .slice(0, 6)
      .map((item) => ({
        title: `${new Date(item.deliverAt).toLocaleTimeString()}: ${item.title}`,
        options: ['Deliver now'],
        onSelect: () => notifier.deliver(item.id),
      })),
  ];
}

export function DevMenu({ services, runtime: { actions }, onOpenScenario }) {
  const [sections, setSections] = useState(null);
  const { billing, notifier } = services;

  function showSections() {
    setSections([
      { title: 'Scenario (replaces all data)', options: SCENARIO_NAMES, onSelect: onOpenScenario },
      {
        title: 'Billing',
        options: ['free', 'paid', 'cancelling', 'unreachable'],
        selected: billing.status,
        onSelect: billing.setStatus,
      },
      // On a phone the notifier and the network are real.
      ...(notifier.presented ? listNotifierSections(services) : []),
    ]);
  }

  async function handleSelect(section, option) {
    await section.onSelect(option);
    await Promise.all([actions.refreshState(), actions.refreshPaidStatus()]);
    await actions.waitUntilIdle();
    showSections();
  }

  if (!sections) {
    return (
      <Pressable
        testID="dev-menu"
        role="button"
        aria-label="Dev menu"
        onPress={showSections}
        hitSlop={8}
        style={styles.handle}
      />
    );
  }
  return (
    <ScrollView style={styles.menu} contentContainerStyle={styles.content}>
      <MenuSection title="Dev menu" options={['Close']} onSelect={() => setSections(null)} />
      {sections.map((section, index) => (
        <MenuSection
          key={index}
          {...section}
          onSelect={(option) => handleSelect(section, option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    right: 0,
    top: '40%',
    width: 12,
    height: 64,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#7C5CFF',
  },
  menu: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: 310,
    backgroundColor: '#15131FF2',
  },
  content: { gap: 16, paddingHorizontal: 12, paddingVertical: 56 },
  section: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  title: { width: '100%', color: '#C9C2E8' },
  option: { padding: 10, borderRadius: 8, backgroundColor: '#322C4D' },
  selected: { backgroundColor: '#7C5CFF' },
  text: { color: '#FFFFFF' },
});
