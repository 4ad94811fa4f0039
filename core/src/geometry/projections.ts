/** New Zealand Transverse Mercator 2000 (EPSG:2193), which proj4 does not know by its code. */
export const NZTM_PROJECTION =
  '+proj=tmerc +lat_0=0 +lon_0=173 +k=0.9996 +x_0=1600000 +y_0=10000000 +ellps=GRS80 +units=m';
