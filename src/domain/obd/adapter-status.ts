export type BluetoothProblem = 'bluetooth-off' | 'bluetooth-denied' | 'bluetooth-unsupported';

export type ConnectionStatus =
  /** Bluetooth works and the adapter has not been found. */
  | 'searching'
  /** The device is in range but does not answer as an ELM327. */
  | 'adapter-unresponsive'
  /** The adapter answers and the car does not, as with the ignition off. */
  | 'adapter-connected'
  | 'engine-responding';

/** `inactive`: nothing is searched for, because no adapter is paired or auto-connect is off. */
export type AdapterStatus = 'inactive' | BluetoothProblem | ConnectionStatus;
