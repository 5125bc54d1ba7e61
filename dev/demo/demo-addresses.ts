// Street addresses from the bundled gazetteer (© OpenStreetMap contributors). The business names are invented.
import type { Coordinates } from '@fleet/domain/geo';

export interface DemoAddress extends Coordinates {
  label: string;
}

export const DEMO_CUSTOMERS: (DemoAddress & { name: string })[] = [
  { name: 'Farmacia del Centro', label: 'Avenida 18 de Julio 1360', lat: -34.9057, lng: -56.18617 },
  { name: 'Librería Puerto', label: 'Sarandí 675', lat: -34.90648, lng: -56.20151 },
  { name: 'Óptica Prado', label: 'Avenida Agraciada 3418', lat: -34.86894, lng: -56.20519 },
  { name: 'Taller Aguada', label: 'Avenida General Rondeau 1950', lat: -34.89436, lng: -56.19248 },
  { name: 'Café Malvín', label: 'Avenida General Rivera 3430', lat: -34.90181, lng: -56.14032 },
  { name: 'Clínica Sur', label: 'Avenida 8 de Octubre 2520', lat: -34.89253, lng: -56.16258 },
  { name: 'Floristería Rambla', label: '21 de Setiembre 2710', lat: -34.91696, lng: -56.15817 },
  { name: 'Ferretería Goes', label: 'Avenida General Flores 3000', lat: -34.87248, lng: -56.17617 },
  { name: 'Bodega del Parque', label: 'Bulevar España 2339', lat: -34.91026, lng: -56.16491 },
];

export const DEMO_DROPOFFS: DemoAddress[] = [
  { label: 'Avenida Brasil 2890', lat: -34.91063, lng: -56.1524 },
  { label: 'Yaguarón 1897', lat: -34.89656, lng: -56.18786 },
  { label: 'Paraguay 1667', lat: -34.90005, lng: -56.19322 },
  { label: 'General Pagola 1893', lat: -34.89064, lng: -56.17689 },
  { label: 'Pedro Francisco Berro 759', lat: -34.91708, lng: -56.15351 },
  { label: 'Yaguarí 2165', lat: -34.8758, lng: -56.16919 },
  { label: 'Emilia Pardo Bazan 2260', lat: -34.89047, lng: -56.1825 },
  { label: 'La Gaceta 1338', lat: -34.90411, lng: -56.14576 },
  { label: 'Clemente César 2262', lat: -34.88385, lng: -56.18716 },
  { label: 'Marcos de Avellaneda 3683', lat: -34.87288, lng: -56.14465 },
  { label: 'Silvestre Blanco 2475', lat: -34.90425, lng: -56.16006 },
  { label: 'Guadalupe 2081', lat: -34.8802, lng: -56.1738 },
  { label: 'Francisco Llambi 1315', lat: -34.90509, lng: -56.15076 },
  { label: 'Martín García 2334', lat: -34.88722, lng: -56.16759 },
  { label: 'Quijote 2621', lat: -34.87867, lng: -56.16541 },
  { label: 'Cipriano Miró 2852', lat: -34.87002, lng: -56.14325 },
  { label: 'Juan Pablo Laguna 3372', lat: -34.90349, lng: -56.14132 },
  { label: 'Feliciano Rodríguez 2657', lat: -34.90028, lng: -56.15671 },
  { label: 'Bompland 632', lat: -34.91621, lng: -56.15958 },
  { label: 'Itapúa 2232', lat: -34.9178, lng: -56.16525 },
  { label: 'Constitución 2196', lat: -34.88795, lng: -56.17579 },
  { label: 'Antonio Machado 2231', lat: -34.87067, lng: -56.16669 },
  { label: 'Luis de la Torre 572', lat: -34.91866, lng: -56.15889 },
  { label: 'General Urquiza 3098', lat: -34.8825, lng: -56.15564 },
  { label: 'Enrique García Peña 2759', lat: -34.87475, lng: -56.18695 },
  { label: 'Piedra Alta 1709', lat: -34.8989, lng: -56.18463 },
  { label: 'Paysandú 1752', lat: -34.89988, lng: -56.18017 },
  { label: 'Timbó 2657', lat: -34.90884, lng: -56.15768 },
  { label: 'Guayabo 1643', lat: -34.90454, lng: -56.18034 },
  { label: 'General Pallejas 2477', lat: -34.88319, lng: -56.19315 },
  { label: 'Galicia 1523', lat: -34.89884, lng: -56.18401 },
  { label: 'Camino Carrasco 4053', lat: -34.87346, lng: -56.13207 },
  { label: 'Río Branco 1587', lat: -34.9019, lng: -56.19642 },
  { label: 'Cufré 1900', lat: -34.89323, lng: -56.16883 },
  { label: 'Doctor Gastón Ramón 2368', lat: -34.89981, lng: -56.16197 },
  { label: 'Thiebaut 1834', lat: -34.8909, lng: -56.13416 },
];
