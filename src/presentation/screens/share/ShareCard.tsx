import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  formatApplianceNames,
  MAX_LISTED_NAME_COUNT,
  type SharedAppliance,
} from '../../../domain/account/shares';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, SPACING } from '../../theme';
import { SharedAppliancesSheet } from './SharedAppliancesSheet';

interface ShareCardProps {
  /** The other person's name or address. */
  title: string;
  subtitle?: string;
  appliances: readonly SharedAppliance[];
  /** A status chip at the start of the footer. */
  status: ReactNode;
  /** The footer's buttons. */
  children: ReactNode;
}

/** A person and the appliances of their share. When not all names fit, a press lists them. */
export function ShareCard({
  title,
  subtitle,
  appliances,
  status,
  children,
}: ShareCardProps): ReactElement {
  const styles = useStyles();
  const [isListOpen, setIsListOpen] = useState(false);
  const summary = (
    <>
      <Avatar name={title} />
      <View style={styles.texts}>
        <Text variant="heading">{title}</Text>
        {subtitle ? (
          <Text variant="detail" color="tertiary">
            {subtitle}
          </Text>
        ) : null}
        <Text color="secondary">{formatApplianceNames(appliances)}</Text>
      </View>
    </>
  );
  return (
    <Card flush testID="share-card">
      {appliances.length > MAX_LISTED_NAME_COUNT ? (
        <Touchable
          accessibilityHint="Lists every appliance"
          onPress={() => setIsListOpen(true)}
          style={styles.summary}
        >
          {summary}
          <Icon name="chevron-right" color="tertiary" />
        </Touchable>
      ) : (
        <View accessible style={styles.summary}>
          {summary}
        </View>
      )}
      <View style={styles.footer}>
        {status}
        <View style={styles.buttons}>{children}</View>
      </View>
      {isListOpen && (
        <SharedAppliancesSheet appliances={appliances} onClose={() => setIsListOpen(false)} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: SPACING.md },
  texts: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: SPACING.xs,
    marginLeft: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  buttons: { flexDirection: 'row', flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.xs },
}));
