import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../components/Card';
import { InlineNotice } from '../../components/InlineNotice';
import { Text } from '../../components/Text';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useConnectionStore } from '../../store/connection.store';
import { useSessionStore } from '../../store/session.store';
import { createThemedStyles, SPACING } from '../../theme';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { Logo } from './Logo';

const CARD_OVERLAP = 48;

export function SignInScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The band shrinks, so that the field and its button fit above the keyboard.
  const isKeyboardVisible = useIsKeyboardVisible();
  const isOffline = useConnectionStore(state => !state.isDeviceOnline);
  const hasSessionExpired = useSessionStore(state => state.status === 'expired');
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.band}>
          {!isKeyboardVisible && <Logo />}
          <Text role="heading" variant="display" color="onBrand" style={styles.name}>
            Hearthbeam
          </Text>
          {!isKeyboardVisible && (
            <Text color="onBrand" centered>
              Every remote in the house, from anywhere
            </Text>
          )}
        </View>
        <View style={styles.cardArea}>
          <Card raised style={styles.card}>
            {isOffline && (
              <InlineNotice
                tone="warning"
                icon="cloud-off"
                message="Connect to the internet to sign in"
              />
            )}
            {hasSessionExpired && !isOffline && !isCodeSent && (
              <InlineNotice message="You've been signed out. Sign in again to continue." />
            )}
            {isCodeSent ? (
              <CodeStep
                email={email}
                isOffline={isOffline}
                onChangeEmail={() => setIsCodeSent(false)}
              />
            ) : (
              <EmailStep
                initialEmail={email}
                isOffline={isOffline}
                onCodeSent={address => {
                  setEmail(address);
                  setIsCodeSent(true);
                }}
              />
            )}
          </Card>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBar: { backgroundColor: colors.brand },
  content: { flexGrow: 1 },
  band: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.md,
    paddingBottom: CARD_OVERLAP + SPACING.md,
    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
    backgroundColor: colors.brand,
  },
  name: { marginTop: SPACING.sm },
  cardArea: { flexGrow: 1.4, marginTop: -CARD_OVERLAP, padding: SPACING.md, paddingTop: 0 },
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    padding: SPACING.lg,
    borderRadius: 24,
  },
}));
