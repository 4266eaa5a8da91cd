from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from outrider.auth.guards import get_current_rider, rider_auth
from outrider.contacts import service
from outrider.contacts.schemas import ContactCreate, ContactList, ContactSchema, ContactUpdate

blueprint = APIBlueprint("contacts", __name__, url_prefix="/contacts")


@blueprint.get("")
@blueprint.auth_required(rider_auth)
@blueprint.output(ContactList)
def list_contacts() -> ContactList:
    """List the rider's contacts, oldest first."""
    return ContactList.model_validate({"items": service.list_contacts(get_current_rider().id)})


@blueprint.post("")
@blueprint.auth_required(rider_auth)
@blueprint.input(ContactCreate)
@blueprint.output(ContactSchema, status_code=201)
@blueprint.doc(responses=[409])
def create_contact(json_data: ContactCreate) -> ContactSchema:
    """Add a contact. A rider has at most five."""
    return ContactSchema.model_validate(service.create_contact(get_current_rider(), json_data))


@blueprint.patch("/<uuid:contact_id>")
@blueprint.auth_required(rider_auth)
@blueprint.input(ContactUpdate)
@blueprint.output(ContactSchema)
def update_contact(contact_id: UUID, json_data: ContactUpdate) -> ContactSchema:
    contact = service.update_contact(get_current_rider(), contact_id, json_data)
    return ContactSchema.model_validate(contact)


@blueprint.delete("/<uuid:contact_id>")
@blueprint.auth_required(rider_auth)
@blueprint.output({}, status_code=204)
def delete_contact(contact_id: UUID) -> Response:
    service.delete_contact(get_current_rider(), contact_id)
    return Response(status=204)
