import type { ParamListBase, RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';

/** An area's screens by route name. Screens draw their own header. */
export type ScreenTable<Params extends ParamListBase> = {
  [Name in keyof Params]: ComponentType<{ route: RouteProp<Params, Name> }>;
};
