import type * as HealthConnect from 'react-native-health-connect';

type Library = typeof HealthConnect;
type RecordType = HealthConnect.AggregateResultRecordType;

interface HealthConnectState {
  sdkStatus: number;
  isInitialized: boolean;
  grantedPermissions: HealthConnect.Permission[];
  /** What the player allows in the prompt. */
  promptResult: HealthConnect.Permission[];
  aggregates: { [Type in RecordType]?: HealthConnect.AggregateResult<Type> };
  openSettingsCount: number;
  readonly permissionRequests: Parameters<Library['requestPermission']>[0][];
  readonly aggregateRequests: HealthConnect.AggregateRequest<RecordType>[];
  readonly insertedRecords: HealthConnect.HealthConnectRecord[];
}

const SDK_AVAILABLE: Library['SdkAvailabilityStatus']['SDK_AVAILABLE'] = 3;

function createState(): HealthConnectState {
  return {
    sdkStatus: SDK_AVAILABLE,
    isInitialized: false,
    grantedPermissions: [],
    promptResult: [],
    aggregates: {},
    openSettingsCount: 0,
    permissionRequests: [],
    aggregateRequests: [],
    insertedRecords: [],
  };
}

export const healthConnectState = createState();

export function resetHealthConnect(): void {
  Object.assign(healthConnectState, createState());
}

function assertInitialized(): void {
  if (!healthConnectState.isInitialized) {
    throw new Error('initialize() has not been called');
  }
}

export const getSdkStatus: Library['getSdkStatus'] = async () => healthConnectState.sdkStatus;

export const initialize: Library['initialize'] = async () => {
  if (healthConnectState.sdkStatus !== SDK_AVAILABLE) {
    throw new Error(`Cannot initialize with sdkStatus ${healthConnectState.sdkStatus}`);
  }
  healthConnectState.isInitialized = true;
  return true;
};

export const getGrantedPermissions: Library['getGrantedPermissions'] = async () => {
  assertInitialized();
  return healthConnectState.grantedPermissions;
};

export const requestPermission: Library['requestPermission'] = async (permissions) => {
  assertInitialized();
  healthConnectState.permissionRequests.push(permissions);
  return healthConnectState.promptResult;
};

export const openHealthConnectSettings: Library['openHealthConnectSettings'] = () => {
  healthConnectState.openSettingsCount += 1;
};

export const aggregateRecord: Library['aggregateRecord'] = async (request) => {
  assertInitialized();
  healthConnectState.aggregateRequests.push(request);
  const aggregate = healthConnectState.aggregates[request.recordType];
  if (!aggregate) {
    throw new Error(`No aggregate is set for recordType ${request.recordType}`);
  }
  return aggregate;
};

export const insertRecords: Library['insertRecords'] = async (records) => {
  assertInitialized();
  healthConnectState.insertedRecords.push(...records);
  return records.map((_, index) => `record-${index}`);
};
