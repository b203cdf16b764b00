import { unpackPoints } from '@domain/places/packedPoints';
import { searchOver, type Place } from '@domain/places/search';
import packed from '../../assets/places/towns.json';

/** The capital's that the list does not have as towns. */
const NEIGHBOURHOODS: Partial<Record<string, string[]>> = {
  'Buenos Aires':
    `Abasto, Agronomía, Almagro, Barrio Norte, Caballito, Chacarita, Coghlan, Congreso, Constitución,
    Flores, Floresta, La Boca, La Paternal, Liniers, Mataderos, Microcentro, Monserrat, Monte Castro,
    Nueva Pompeya, Núñez, Once, Parque Avellaneda, Parque Chacabuco, Parque Chas, Parque Patricios,
    Puerto Madero, Recoleta, Saavedra, San Cristóbal, San Nicolás, San Telmo, Vélez Sarsfield,
    Versalles, Villa Crespo, Villa del Parque, Villa Devoto, Villa General Mitre, Villa Luro,
    Villa Pueyrredón, Villa Real, Villa Riachuelo, Villa Soldati, Villa Urquiza`.split(
      ',',
    ),
};

/** Argentina's towns, the main ones first. */
export const towns: Place[] = unpackPoints(packed.points).map(
  (point, index) => ({
    ...point,
    name: packed.names[index]!,
    address: packed.provinces[packed.provinceIndexes[index]!]!,
    district: packed.districts[index],
    neighbourhoods: NEIGHBOURHOODS[packed.names[index]!],
  }),
);

let searchTowns: ((query: string) => Place[]) | undefined;

export const findTown = (query: string) =>
  (searchTowns ??= searchOver(towns))(query)[0];
