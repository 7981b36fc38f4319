export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Circle extends Coordinates {
  radiusKm: number;
}

export interface Bounds {
  north: number;
  south: number;
  east: number;
  west: number;
}
