"""The order in which the starter's heads are fitted, and what each one learns from."""

import json
from functools import partial
from pathlib import Path

from training.photos import Photo, training_photos
from training.starter.anatomy import Anatomy
from training.starter.anatomy_graph import AnatomyGraph
from training.starter.appearance import Appearance
from training.starter.cache import Cache, Views
from training.starter.finder import Finder, fit_finder
from training.starter.fit_anatomy import fit_anatomy
from training.starter.fit_species import fit_species
from training.starter.hard_views import birdless_views, hard_views, shaken_views
from training.starter.judges import fit_judges
from training.starter.observations import Observations, joined, observe
from training.starter.scenery import Scenery
from training.starter.scenes import scene_views
from training.starter.ship import ship_geometry, ship_species
from training.starter.silhouettes import fit_probe, outline
from training.starter.views import (
    boxed_views,
    field_views,
    scan_views,
    whole_views,
    with_found_boxes,
)

CROPPED_SETS = ("world", "uk-garden", "asia")


def _credits(folders: list[Path]) -> list[str]:
    notes = [json.loads((folder / "source.json").read_text(encoding="utf-8")) for folder in folders]
    return [f"{note['source']} ({note['terms']})" for note in notes]


def observe_all(cache: Cache, anatomy: Anatomy, series: list[Views]) -> Observations:
    def observed(views: Views) -> Observations:
        return cache.keep(f"{views.name}-observed", lambda: observe(anatomy, cache.of(views)))

    return joined([observed(views) for views in series])


def build_geometry(
    cache: Cache, data: Path, open_sets: list[Path], pack: Path
) -> tuple[Finder, Anatomy]:
    """These heads also go into the world pack, so most photo sets are kept from them."""
    cub_photos, world_photos = training_photos(data / "cub"), training_photos(data / "world")
    plain = [boxed_views("cub", cub_photos), whole_views("world", world_photos)]
    probe = cache.keep("probe", lambda: fit_probe(plain[0], cache.of(plain[0])))
    cub = outline(cache, cub_photos, plain[0], probe)
    world = outline(cache, world_photos, plain[1], probe)
    others = [
        photo for folder in (data / "no-bird", *open_sets) for photo in training_photos(folder)
    ]
    scenery = Scenery(cub, world, others)

    scenes = cache.of(scene_views("scenes", 2400, scenery))
    finder = cache.keep("finder", lambda: fit_finder(scenes, steps=3000))
    hard = hard_views("hard", 6000, scenery)
    shares = [(cache.of(hard), 0.6), (cub.cached, 0.34), (world.cached, 0.06)]
    anatomy = cache.keep("anatomy", lambda: fit_anatomy(shares, steps=3000))

    afar = field_views(plain[1])
    shaken = shaken_views("shaken", 1000, scenery)
    birdless = birdless_views("birdless", 1500, scenery)
    seen = partial(observe_all, cache, anatomy)
    judges = fit_judges(seen(plain), seen([hard, shaken, afar, birdless]))
    appearance = Appearance(seen(plain), seen(plain[1:]), seen([afar]))
    ship_geometry(pack, finder, AnatomyGraph(anatomy, judges, appearance), _credits(open_sets))
    return finder, anatomy


def species_views(
    cache: Cache, data: Path, more_sets: list[Path], finder: Finder
) -> tuple[list[Photo], list[Views]]:
    photos = training_photos(data / "cub")
    series = [boxed_views("cub", photos)]
    for folder in [*(data / name for name in CROPPED_SETS), *more_sets]:
        in_set = training_photos(folder)
        if folder in more_sets:
            scans = cache.of(scan_views(f"{folder.name}-scan", in_set))
            views = boxed_views(folder.name, with_found_boxes(in_set, scans, finder))
        else:
            views = whole_views(folder.name, in_set)
        photos = photos + in_set
        series += [views, field_views(views)]
    return photos, series


def build_species(
    cache: Cache, data: Path, more_sets: list[Path], pack: Path, finder: Finder, anatomy: Anatomy
) -> None:
    photos, series = species_views(cache, data, more_sets, finder)
    head, labels = fit_species(observe_all(cache, anatomy, series), photos)
    ship_species(pack, head, labels, _credits(more_sets))
