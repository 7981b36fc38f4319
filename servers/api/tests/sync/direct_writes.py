from foodtrucks.services.public_writes import public_write


def assign_fields(record, fields):
    for name, value in fields.items():
        setattr(record, name, value)
    return record


def update_appearance(appearance, **fields):
    with public_write() as write:
        write.save_appearances([assign_fields(appearance, fields)])


def update_truck(truck, **fields):
    with public_write() as write:
        write.save_truck(assign_fields(truck, fields))
