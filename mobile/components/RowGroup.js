import { Children } from 'react';
import { View } from 'react-native';

import RowGroupItem from './RowGroupItem';

export default function RowGroup({ fill, children }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} index={index} rowCount={rows.length} fill={fill}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}
