import React, { Children, Fragment } from 'react';
import { View, type ViewProps } from 'react-native';

/** A padded card. */
export function Card({
  className = '',
  ...props
}: ViewProps): React.JSX.Element {
  return (
    <View className={`rounded-card bg-card p-4 ${className}`} {...props} />
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({
  children,
  className = '',
  ...props
}: ViewProps): React.JSX.Element {
  return (
    <View
      className={`overflow-hidden rounded-card bg-card ${className}`}
      {...props}
    >
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as React.ReactElement).key}>
          {index > 0 && <View className="h-px bg-fill" />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
