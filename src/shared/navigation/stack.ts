import { useNavigation } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { LatLon, MapStructure, Network, PermitCondition, Region, Route } from '@spanwise/core';

export interface NamedPoint extends LatLon {
  name: string;
}

export type PermitListName = 'exclusions' | 'conditions';
export type ConditionTerms = Omit<PermitCondition, 'structureId'>;

/** The result of the structure picker. Null `terms` exclude the structures. */
export interface PickedStructures {
  structures: MapStructure[];
  terms: ConditionTerms | null;
}

export type StructureFilter = 'all' | 'restricted' | 'highRisk' | 'unbound';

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
  VehicleDetail: { vehicleId: string };
  VehicleForm: { vehicleId?: string; copyOfId?: string } | undefined;
  Permits: { vehicleId?: string } | undefined;
  PermitDetail: { permitId: string; uncopiedCorridorCount?: number };
  PermitForm:
    | { permitId?: string; vehicleId?: string; renewalOfId?: string; picked?: PickedStructures }
    | undefined;
  StructurePicker: { region: Region; listName: PermitListName; listedIds: string[] };
  Corridors: undefined;
  CorridorDetail: { corridorId: string };
  CorridorEditor: { permitId: string; points?: LatLon[]; networks?: Network[] };
  Users: undefined;
  UserDetail: { memberId: string };
  Settings: undefined;
  About: undefined;

  Structures: undefined;
  StructureMap: { filter: StructureFilter; query: string };
  StructureDetail: { structureId: string };
  StructureImport: undefined;
  StructureForm: { structureId?: string } | undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export const Stack = createNativeStackNavigator<StackParams>();

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
