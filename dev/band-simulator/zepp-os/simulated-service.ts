import type { BandHardware, BandInput } from '../band-firmware';
import type { PayloadField } from '../build-payload';
import type { PayloadParser } from '../payload-parser';
import type { FlashMemory } from './flash-memory';

export const STATUS_SUCCESS = 0x01;
export const STATUS_NOT_FOUND = 0x02;

export interface ServiceContext {
  hardware: BandHardware;
  memory: FlashMemory;
  getMtu: () => number;
  /** Sends one message on the service's own endpoint. */
  sendMessage: (...fields: PayloadField[]) => void;
}

/** The band's side of one endpoint, for one link. */
export interface SimulatedService {
  /** By opcode. A handler reads the whole payload, and throws on what a band would refuse. */
  commands: Readonly<Record<number, (parser: PayloadParser) => void>>;
  handleInput?: (input: BandInput) => void;
  dispose?: () => void;
}
