/** A small catalog in Rebrickable's format. Contents are shortened, and image URLs are invented. */
export const TEST_CATALOG_FILES = {
  themes: `id,name,parent_id
1,Star Wars,
2,Ultimate Collector Series,1
3,Icons,
4,Collectible Minifigures,
5,Series 25 Minifigures,4
6,Technic,
7,Gear,
`,
  colors: `id,name,rgb,is_trans
-1,[Unknown],0033B2,False
0,Black,05131D,False
1,Blue,0055BF,False
4,Red,C91A09,False
15,White,FFFFFF,False
47,Trans-Clear,FCFCFC,True
71,Light Bluish Gray,A0A5A9,False
`,
  sets: `set_num,name,year,theme_id,num_parts,img_url
75192-1,Millennium Falcon,2017,2,7541,https://images.example/75192-1.jpg
75355-1,X-Wing Starfighter,2023,2,1949,https://images.example/75355-1.jpg
10362-1,French Café,2025,3,1101,
71045-1,Film Noir Detective,2024,5,8,
71045-13,Series 25 - Complete - All Sets,2024,5,0,
42233-1,Road Roller,2026,6,40,
`,
  minifigs: `fig_num,name,num_parts,img_url
fig-000100,Han Solo,4,https://images.example/fig-000100.jpg
fig-014655,Film Noir Detective,5,
`,
  parts: `part_num,name,part_cat_id,part_material
3001,Brick 2 x 4,11,Plastic
3001a,Brick 2 x 4 without Cross Supports,11,Plastic
3023,Plate 1 x 2,14,Plastic
3710,Plate 1 x 4,14,Plastic
3626c,Minifig Head Plain,59,Plastic
`,
  inventories: `id,version,set_num
1,1,75192-1
2,1,75355-1
3,1,71045-1
4,1,71045-13
5,1,fig-000100
6,1,fig-014655
`,
  inventory_parts: `inventory_id,part_num,color_id,quantity,is_spare,img_url
1,3001,71,10,False,https://images.example/3001-71.jpg
1,3001,4,4,False,https://images.example/3001-4.jpg
1,3023,0,6,False,
1,3023,0,1,True,
2,3001,4,2,False,https://images.example/3001-4.jpg
2,3001a,1,3,False,
3,3710,0,1,False,
5,3626c,15,1,False,
6,3626c,71,1,False,
`,
  inventory_minifigs: `inventory_id,fig_num,quantity
1,fig-000100,2
2,fig-000100,1
3,fig-014655,1
`,
  inventory_sets: `inventory_id,set_num,quantity
4,71045-1,1
`,
  part_relationships: `rel_type,child_part_num,parent_part_num
M,3001a,3001
`,
  elements: `element_id,part_num,color_id,design_id
300121,3001,4,3001
302326,3023,0,28653
`,
  part_mappings: `part_num,ext_system,ext_id,is_export_id,is_import_id
3001,BL,3001,True,True
3001a,BL,3001old,True,True
3001a,BL,3001older,False,True
`,
  set_mappings: `set_num,ext_system,ext_id
fig-014655,BL,col424
fig-014655,BS,col424
`,
  color_mappings: `id,ext_system,ext_id,ext_descr,is_export_id,is_import_id
0,BL,11,"[""Black""]",True,True
4,BL,5,"[""Red""]",True,True
71,BL,86,"[""Light Bluish Gray""]",True,True
`,
};

/** Replaces whole files; null leaves a file out. */
export type TestCatalogOverrides = Partial<Record<keyof typeof TEST_CATALOG_FILES, string | null>>;
