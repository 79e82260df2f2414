import { Divider } from 'react-native-paper';

/** For `ItemSeparatorComponent`. It drops the list's props, which `Divider` would pass to its native view. */
export function RowDivider() {
  return <Divider />;
}
