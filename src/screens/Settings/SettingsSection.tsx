import {Children, Fragment, type ReactNode} from 'react';
import {AppText} from '../../components/ui/AppText';
import {Card, Divider} from '../../components/ui/Card';
import {useStyles} from './styles';

/** A titled card with a divider between its rows. */
export function SettingsSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <>
      <AppText
        role="heading"
        variant="chip"
        isSecondary
        style={styles.sectionTitle}>
        {title}
      </AppText>
      <Card style={styles.sectionCard}>
        {Children.toArray(children).map((row, rowIndex) => (
          <Fragment key={rowIndex}>
            {rowIndex > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </>
  );
}
