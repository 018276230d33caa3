import type { MapService, MapViewProps } from '../../src/services/map';

/** Draws nothing. A test reads the map's props and calls its handlers. */
export class FakeMap implements MapService {
  props: MapViewProps | undefined;

  MapView: MapService['MapView'] = (props: MapViewProps) => {
    this.props = props;
    return null;
  };
}
