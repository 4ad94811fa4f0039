import { useNavigation } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { LatLon, Network, Route } from '@spanwise/core';

export interface NamedPoint extends LatLon {
  name: string;
}

export type StackParams = {
  SignIn: undefined;
  SignInCode: { email: string };
  FleetChoice: undefined;
  CreateFleet: undefined;
  JoinFleet: undefined;

  Home: undefined;
  Plan: { destination?: NamedPoint; via?: NamedPoint } | undefined;
  RouteDetail: { route: Route; destinationName: string };

  StartTrip: { route: Route; destinationName: string; isResuming?: boolean };
  Navigate: undefined;
  Warnings: { route?: Route } | undefined;
  RouteStructure: { route: Route; structureId: string };

  Downloads: undefined;
  WaitingEdits: undefined;

  Vehicles: undefined;
  VehicleForm: { vehicleId?: string } | undefined;
  Permits: { vehicleId?: string } | undefined;
  PermitDetail: { permitId: string };
  PermitForm: { permitId?: string; vehicleId?: string } | undefined;
  Corridors: undefined;
  CorridorEditor: { permitId: string; points?: LatLon[]; networks?: Network[] };
  Users: undefined;
  Settings: undefined;
  About: undefined;

  Structures: undefined;
  StructureForm: { structureId?: string } | undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export const Stack = createNativeStackNavigator<StackParams>();

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
